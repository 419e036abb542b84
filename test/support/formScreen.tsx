import { NavigationContainer } from '@react-navigation/native';
import type { Field, TemplateContent } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AdaptersContext } from '@/hooks/useAdapters';
import { actionRoutes } from '@/navigation/routes/actionRoutes';
import { type FormParamList, formRoutes } from '@/navigation/routes/formRoutes';
import { SessionProvider } from '@/navigation/SessionProvider';
import { Stack } from '@/navigation/Stack';
import { createTeam } from './createTeam';
import type { TestPhone } from './TestPhone';

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

export async function pressLabel(label: string | RegExp) {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(element));
}

/** Renders a form over an empty first screen, on the real session of `phone`. */
export async function renderForm(
  phone: TestPhone,
  submissionId: string,
  params: Partial<FormParamList['Form']> = {},
) {
  const routes = [{ name: 'Tabs' }, { name: 'Form', params: { submissionId, ...params } }];
  render(
    <GestureHandlerRootView>
      <AdaptersContext value={phone.adapters}>
        <SessionProvider session={phone.session}>
          <NavigationContainer initialState={{ routes }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
              {formRoutes}
              {actionRoutes}
            </Stack.Navigator>
          </NavigationContainer>
        </SessionProvider>
      </AdaptersContext>
    </GestureHandlerRootView>,
  );
  await screen.findAllByTestId('field-card');
}

/** Returns an operator's phone with a new draft of `content`. Nothing is rendered yet. */
export async function createDraft(content: Partial<TemplateContent> & { fields?: Field[] } = {}) {
  const team = createTeam(buildTemplateContent(content));
  const phone = await team.openPhone(team.operator);
  const form = await phone.createForm(team);
  const readAnswers = async () => (await phone.getRecord('submissions', form.id)).answers;
  return { team, phone, form, readAnswers };
}

export async function renderDraft(content?: Parameters<typeof createDraft>[0]) {
  const draft = await createDraft(content);
  await renderForm(draft.phone, draft.form.id);
  return draft;
}

export async function chooseAnswer(label: string, option: string) {
  const group = within(await screen.findByLabelText(label));
  await act(async () => void fireEvent.press(group.getByText(option)));
}

export async function typeAnswer(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function runFormCommand(label: string) {
  await pressLabel('Form options');
  const commands = await screen.findAllByText(label);
  await act(async () => void fireEvent.press(commands.at(-1)!));
}

/** Syncs each of `phones` in turn. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) {
    await act(() => phone.syncNow());
  }
}
