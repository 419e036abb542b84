import {
  type ActionRule,
  deriveActionId,
  isActionOpen,
  isRaisedByOriginal,
  listMatchingRules,
} from '@rondel/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/navigation/Stack';
import { deriveId } from '@/utils/deriveId';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { type FormContextValue, useFormContext } from '../FormContext';
import type { AnswerProps } from './AnswerProps';

/** Returns the rules that will create an action when `value` is signed. */
function listPendingRules(
  { template, original, originalActions }: FormContextValue,
  { field, value }: AnswerProps,
): ActionRule[] {
  const rules = listMatchingRules(template, field, value);
  if (!original || value === null || value === undefined) {
    return rules;
  }
  return rules.filter(rule => {
    const actionId = deriveActionId(deriveId, original.id, rule.id);
    const originalAction = originalActions.find(({ id }) => id === actionId);
    return !isRaisedByOriginal(original, originalAction, { rule, field, value });
  });
}

/** The open actions that this check already has, and those that signing its answer will create. */
export function ActionNotices({ field, value }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const context = useFormContext();
  const navigation = useStackNavigation();
  const { submissionId, actions, originalActions, previousChecks } = context;
  const reportedActions = new Map(
    [
      ...actions.filter(action => action.sourceSubmissionId === submissionId),
      ...originalActions,
      ...(previousChecks?.openActions ?? []),
    ]
      .filter(action => action.sourceFieldId === field.id && isActionOpen(action))
      .map(action => [action.id, action]),
  );

  return (
    <>
      {[...reportedActions.values()].map(({ id, title }) => (
        <Banner
          key={id}
          tone="warning"
          icon={Flag}
          title={t('fields.alreadyReported')}
          onPress={() => navigation.push('Action', { actionId: id })}
        >
          {title}
        </Banner>
      ))}
      {listPendingRules(context, { field, value }).map(({ id, actionTitle, dueDays }) => (
        <Banner key={id} tone="danger" icon={Flag}>
          {t('fields.createsAction')}{' '}
          <AppText variant="detail" weight="bold" tone="danger">
            {actionTitle}
          </AppText>
          , {t('fields.actionDue', { count: dueDays })}
        </Banner>
      ))}
    </>
  );
}
