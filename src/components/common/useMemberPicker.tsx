import type { User } from '@rondel/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import type { Option } from '../overlay/OptionList';
import { usePrompts } from '../overlay/usePrompts';
import { Avatar } from './Avatar';
import { IconTile } from './IconTile';

const OPTION_AVATAR_SIZE = 36;

export interface MemberSelection {
  title: string;
  members: User[];
  selectedValue?: string | null;
  /** Adds an option with this label, whose value is null. */
  nullLabel?: string;
}

/** Returns a function that opens a list of people, and resolves to undefined when it is dismissed. */
export function useMemberPicker(): (
  selection: MemberSelection,
) => Promise<string | null | undefined> {
  const { t } = useTranslation();
  const { selectOption } = usePrompts();
  return ({ members, nullLabel, ...selection }) => {
    const options: Option<string | null>[] = members.map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      description: t(`common.roles.${role}`),
      leading: <Avatar name={displayName} size={OPTION_AVATAR_SIZE} />,
    }));
    if (nullLabel !== undefined) {
      options.unshift({
        value: null,
        label: nullLabel,
        leading: <IconTile icon={UsersRound} size={OPTION_AVATAR_SIZE} />,
      });
    }
    return selectOption({ ...selection, options });
  };
}
