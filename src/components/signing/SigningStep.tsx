import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/hooks/usePeople';
import { useHasSubjectChanged, useSignatureWriter } from '@/hooks/useSigning';
import { useStackNavigation } from '@/navigation/Stack';
import type { SigningSubject } from '@/services/signing/signingSubject';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen, ScrollBody } from '../common/Screen';
import { useSignaturePad } from '../drawing/useSignaturePad';
import { SignatureCapture } from './SignatureCapture';
import { SigningSummary } from './SigningSummary';

interface SigningStepProps {
  header: ReactNode;
  subject: SigningSubject;
  onSigned: () => void;
}

function getNoticeKind({
  mode,
  template,
}: SigningSubject): 'countersign' | 'thenCountersigned' | 'locks' {
  if (mode === 'countersign') {
    return 'countersign';
  }
  return template.requiresCountersign ? 'thenCountersigned' : 'locks';
}

export function SigningStep({ header, subject, onSigned }: SigningStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const pad = useSignaturePad();
  const writeSignature = useSignatureWriter();
  const hasChanged = useHasSubjectChanged(subject);
  const sign = useLocalMutation(async () => writeSignature(subject, await pad.saveImage()));

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasChanged && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              isPinned
              title={t('signing.changedTitle')}
              onPress={() => navigation.goBack()}
            >
              {t('signing.changedMessage')}
            </Banner>
          )}
          <Button
            label={t(`signing.submit.${subject.mode}`, { count: subject.forms.length })}
            icon={Signature}
            isDisabled={pad.isEmpty}
            isLoading={sign.isPending}
            onPress={() => sign.mutate(undefined, { onSuccess: onSigned })}
          />
        </>
      }
    >
      <ScrollBody>
        <SigningSummary subject={subject}>
          <SignatureCapture
            title={t('signing.yourSignature')}
            pad={pad}
            name={user.displayName}
            detail={t(`common.roles.${user.role}`)}
            time={formatDateTime(now)}
          />
          <Banner tone="info" icon={Lock}>
            {t(`signing.notices.${getNoticeKind(subject)}`)}
          </Banner>
        </SigningSummary>
      </ScrollBody>
    </Screen>
  );
}
