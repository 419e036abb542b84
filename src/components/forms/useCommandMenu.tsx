import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import { useWriteErrorToast } from '@/hooks/useLocalMutation';
import { IconTile } from '../common/IconTile';
import { usePrompts } from '../overlay/usePrompts';

export interface Command {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  isAvailable: boolean;
  run: () => unknown;
}

/** Returns a function that offers the available `commands` in a sheet, runs the chosen one and reports its failure. */
export function useCommandMenu(): (title: string, commands: Command[]) => void {
  const { selectOption } = usePrompts();
  const showWriteError = useWriteErrorToast();
  return (title, commands) => {
    const options = commands
      .filter(command => command.isAvailable)
      .map(({ label, icon, tone }) => ({
        value: label,
        label,
        leading: <IconTile icon={icon} tone={tone} />,
      }));
    selectOption({ title, options })
      .then(chosenLabel =>
        commands.find(({ label, isAvailable }) => isAvailable && label === chosenLabel)?.run(),
      )
      .catch(showWriteError);
  };
}
