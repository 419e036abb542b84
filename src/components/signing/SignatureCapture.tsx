import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { SignaturePad, type SignaturePadProps } from '../drawing/SignaturePad';
import type { SignaturePadState } from '../drawing/useSignaturePad';

interface SignatureCaptureProps extends Pick<SignaturePadProps, 'name' | 'detail' | 'time'> {
  title: string;
  pad: SignaturePadState;
}

/** The signature pad under its heading and its Clear button. */
export function SignatureCapture({
  title,
  pad,
  ...captionProps
}: SignatureCaptureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.capture}>
      <Row isSpread canWrap>
        <SectionHeader title={title} />
        <Button
          label={t('common.clear')}
          variant="plain"
          icon={Eraser}
          isDisabled={pad.padProps.paths.length === 0}
          onPress={pad.clearPad}
        />
      </Row>
      <SignaturePad {...pad.padProps} {...captionProps} />
    </View>
  );
}

const styles = StyleSheet.create({ capture: { marginTop: -Spacing.sm } });
