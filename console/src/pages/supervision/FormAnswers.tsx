import { Accordion, Group, Stack, Text, Title } from '@mantine/core';
import {
  formatOutlineTitle,
  type FormOutline,
  type OutlineEntry,
  summarizeOutlineChecks,
} from '@rondel/domain';
import { X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { DividedList, ListRow } from '@console/components/DividedList';
import { Panel } from '@console/components/Panel';
import { FormStatusTag } from '@console/components/StatusTags';
import { Tag } from '@console/components/Tag';
import { AnswerValue } from './AnswerValue';
import { FormLink } from './FormLink';
import { SignatureList } from './SignatureList';

interface FormProps {
  form: FormOutline;
  timeZone: string;
}

function ItemHeader({ form }: { form: FormOutline }): ReactNode {
  const { t } = useTranslation();
  const failedCount = summarizeOutlineChecks(form).failedChecks.length;
  return (
    <Group gap={8} pr="sm">
      <Text size="sm" fw={600} flex={1}>
        {formatOutlineTitle(form)}
      </Text>
      {failedCount > 0 && (
        <Tag tone="danger" icon={X}>
          {t('records.failedCount', { count: failedCount })}
        </Tag>
      )}
      <FormStatusTag status={form.submission.status} />
    </Group>
  );
}

function ItemContent({ form, timeZone }: FormProps): ReactNode {
  return (
    <Stack gap="sm">
      {form.sections.map(({ id, title, entries }) => (
        <div key={id}>
          {form.sections.length > 1 && (
            <Title order={3} mb={8}>
              {title}
            </Title>
          )}
          <EntryList entries={entries} timeZone={timeZone} />
        </div>
      ))}
      <Group justify="space-between" align="flex-end">
        <SignatureList signatures={form.signatures} timeZone={timeZone} />
        <FormLink submissionId={form.submission.id} />
      </Group>
    </Stack>
  );
}

function NestedItems({
  entry: { field, items },
  timeZone,
}: {
  entry: OutlineEntry;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const [openIds, setOpenIds] = useState(
    field.isRepeating ? [] : items.map(item => item.submission.id),
  );
  if (items.length === 0) {
    return <Caption>{t('records.notStarted')}</Caption>;
  }
  return (
    <>
      {field.isRepeating && <Caption>{t('records.itemCount', { count: items.length })}</Caption>}
      <Accordion multiple variant="contained" w="100%" mt={4} value={openIds} onChange={setOpenIds}>
        {items.map(item => (
          <Accordion.Item key={item.submission.id} value={item.submission.id}>
            <Accordion.Control>
              <ItemHeader form={item} />
            </Accordion.Control>
            <Accordion.Panel>
              {/* A closed item is not mounted, so a long round downloads no photo until asked. */}
              {openIds.includes(item.submission.id) && (
                <ItemContent form={item} timeZone={timeZone} />
              )}
            </Accordion.Panel>
          </Accordion.Item>
        ))}
      </Accordion>
    </>
  );
}

function EntryList({
  entries,
  timeZone,
}: {
  entries: OutlineEntry[];
  timeZone: string;
}): ReactNode {
  return (
    <DividedList>
      {entries.map(entry => (
        <ListRow key={entry.field.id} title={entry.field.label}>
          {entry.field.type === 'nested' ? (
            <NestedItems entry={entry} timeZone={timeZone} />
          ) : (
            <AnswerValue {...entry} />
          )}
        </ListRow>
      ))}
    </DividedList>
  );
}

export function FormAnswers({ form, timeZone }: FormProps): ReactNode {
  return form.sections.map(({ id, title, entries }) => (
    <Panel key={id} title={title}>
      <EntryList entries={entries} timeZone={timeZone} />
    </Panel>
  ));
}
