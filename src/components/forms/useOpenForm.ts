import { useStackNavigation } from '@/navigation/Stack';
import { useFormContext } from './FormContext';

/** Returns a function that goes back to a form that is already in the stack, and otherwise pushes it. */
export function useOpenForm(): (submissionId: string) => void {
  const navigation = useStackNavigation();
  const { isReadOnly, isRemote } = useFormContext();
  return submissionId => {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex(
      ({ name, params }) =>
        name === 'Form' &&
        params &&
        'submissionId' in params &&
        params.submissionId === submissionId,
    );
    if (routeIndex === -1) {
      navigation.push('Form', { submissionId, isReadOnly: isReadOnly && !isRemote });
    } else if (routeIndex < routes.length - 1) {
      navigation.pop(routes.length - 1 - routeIndex);
    }
  };
}
