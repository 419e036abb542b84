import { Alert, Button, Code, Stack } from '@mantine/core';
import {
  type RecordMismatch,
  type Verification,
  verifyForm,
  verifyProject,
} from '@rondel/api-client';
import { formatReference } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { ShieldAlert, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { PropertyList } from '@console/components/PropertyList';
import { useFormatters } from '@console/hooks/useFormatters';
import { FormLink } from './FormLink';
import classes from './Records.module.css';

const COUNT_NAMES = ['formCount', 'signatureCount', 'mediaCount', 'eventCount'] as const;
const OPERATIONS = { form: verifyForm, project: verifyProject };

function Hash({ label, hash }: { label: string; hash: string }): ReactNode {
  return (
    <div>
      <Caption>{label}</Caption>
      <Code block mt={4} className={classes.multiline}>
        {hash}
      </Code>
    </div>
  );
}

function MismatchAlert({ reason, submissionId, sequence }: RecordMismatch): ReactNode {
  const { t } = useTranslation();
  const reference = submissionId && formatReference(submissionId);
  return (
    <Alert color="danger" icon={<ShieldAlert />} title={t('verification.failed')}>
      <Stack gap={8}>
        <strong>{t(`verification.reasons.${reason}`, { reference, sequence })}</strong>
        {t('verification.nextStep')}
        {submissionId && reason !== 'form_missing' && <FormLink submissionId={submissionId} />}
      </Stack>
    </Alert>
  );
}

function VerificationResult({
  result,
  timeZone,
}: {
  result: Verification;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const { mismatch, pendingMediaCount, headHash, headSequence } = result;
  if (mismatch) {
    return <MismatchAlert {...mismatch} />;
  }
  return (
    <>
      <Alert color="success" icon={<ShieldCheck />} title={t('verification.passed')}>
        {t('verification.verifiedAt', { time: formatDateTime(result.verifiedAt, timeZone) })}{' '}
        {pendingMediaCount > 0 && t('verification.pendingMedia', { count: pendingMediaCount })}
      </Alert>
      <PropertyList
        properties={COUNT_NAMES.map(name => [
          t(`verification.counts.${name}`),
          formatCount(result[name]),
        ])}
      />
      {headHash && (
        <Hash label={t('verification.chainHash', { sequence: headSequence })} hash={headHash} />
      )}
    </>
  );
}

interface VerificationPanelProps {
  scope: keyof typeof OPERATIONS;
  id: string;
  timeZone: string;
  contentHash?: string;
}

export function VerificationPanel({
  scope,
  id,
  timeZone,
  contentHash,
}: VerificationPanelProps): ReactNode {
  const { t } = useTranslation();
  // A mutation, so that this costly read runs only on request and its result is never a cached one.
  const verification = useMutation({
    mutationFn: async () => (await OPERATIONS[scope]({ path: { id } })).data,
    meta: { keepsQueries: true },
  });
  return (
    <Panel title={t('verification.title')}>
      <Caption>{t(`verification.${scope}.hint`)}</Caption>
      {contentHash && <Hash label={t('verification.formHash')} hash={contentHash} />}
      <Button
        variant="default"
        leftSection={<ShieldCheck size={16} />}
        loading={verification.isPending}
        onClick={() => verification.mutate()}
      >
        {t(`verification.${scope}.button`)}
      </Button>
      {verification.data && <VerificationResult result={verification.data} timeZone={timeZone} />}
    </Panel>
  );
}
