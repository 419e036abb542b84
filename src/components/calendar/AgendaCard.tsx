import { type Instant, isActionOpen } from '@rondel/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MaxTextScale } from '@/constants/typography';
import type { CalendarItem } from '@/database/queries/calendar';
import { useEquipment } from '@/hooks/useEquipment';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useProjectName } from '@/hooks/useProjects';
import { useStackNavigation } from '@/navigation/Stack';
import { joinLabelParts } from '@/utils/labels';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { RowCard } from '../common/RowCard';

const TYPE_APPEARANCES = {
  form: { icon: FileText, tone: 'info' },
  action: { icon: Flag, tone: 'warning' },
} as const;
const STATE_TONES = { overdue: 'danger', done: 'success' } as const;

/** Returns null for open work that is not overdue. */
function getItemState(item: CalendarItem, now: Instant): keyof typeof STATE_TONES | null {
  const isOpen = item.type === 'form' ? item.summary.status === 'draft' : isActionOpen(item.action);
  if (!isOpen) {
    return 'done';
  }
  return item.dueAt <= now ? 'overdue' : null;
}

export function AgendaCard({ item }: { item: CalendarItem }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useStackNavigation();
  const state = getItemState(item, useNow());
  const isForm = item.type === 'form';
  const actionProjectName = useProjectName(isForm ? null : item.action.projectId);
  const actionEquipment = useEquipment(isForm ? null : item.action.equipmentId).data;
  const details = isForm
    ? [item.summary.equipmentTag, item.summary.projectName]
    : [actionEquipment?.tag, actionProjectName];

  return (
    <RowCard
      leading={<IconTile {...TYPE_APPEARANCES[item.type]} />}
      title={isForm ? item.summary.templateName : item.action.title}
      subtitle={joinLabelParts([t(`calendar.types.${item.type}`), ...details])}
      trailing={
        <View>
          <AppText weight="semibold" align="right" maxFontSizeMultiplier={MaxTextScale.compact}>
            {formatTime(item.dueAt)}
          </AppText>
          {state && (
            <AppText
              variant="tag"
              tone={STATE_TONES[state]}
              align="right"
              maxFontSizeMultiplier={MaxTextScale.compact}
            >
              {t(`calendar.states.${state}`)}
            </AppText>
          )}
        </View>
      }
      onPress={() =>
        isForm
          ? navigation.navigate('Form', { submissionId: item.id })
          : navigation.navigate('Action', { actionId: item.id })
      }
    />
  );
}
