import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SigningConfirmation } from '@/components/signing/SigningConfirmation';
import { SigningStep } from '@/components/signing/SigningStep';
import { useSigningSubject } from '@/hooks/useSigning';
import type { ScreenProps } from '@/navigation/types';
import { joinLabelParts } from '@/utils/labels';

export function SignatureScreen({ route: { params } }: ScreenProps<'Signature'>): ReactNode {
  const { t } = useTranslation();
  const query = useSigningSubject(params);
  const [isSigned, setIsSigned] = useState(false);
  const subject = query.data;
  const equipmentTag = params.mode === 'sign_items' ? null : subject?.forms[0]?.equipmentTag;
  const header = (
    <ScreenHeader
      title={t(params.mode === 'countersign' ? 'signing.countersign' : 'signing.sign')}
      subtitle={joinLabelParts([equipmentTag, subject?.template.name])}
    />
  );

  if (!subject) {
    return (
      <Screen header={header}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return isSigned ? (
    <SigningConfirmation header={header} subject={subject} />
  ) : (
    <SigningStep header={header} subject={subject} onSigned={() => setIsSigned(true)} />
  );
}
