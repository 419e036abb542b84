import { Group, Text, VisuallyHidden } from '@mantine/core';
import {
  type Field,
  formatAnswer,
  getPhotos,
  isBlank,
  isSignatureAnswer,
  type OutlineEntry,
} from '@rondel/domain';
import { Check, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { PhotoGallery } from './PhotoGallery';
import classes from './Records.module.css';
import { SignatureImage } from './SignatureList';

interface AnswerValueProps extends Pick<OutlineEntry, 'value' | 'result'> {
  field: Pick<Field, 'type' | 'label' | 'unit'>;
}

/** Goes at the end of a `ListRow`. Photos and long text wrap onto a line of their own. */
export function AnswerValue({ field, value, result }: AnswerValueProps): ReactNode {
  const { t } = useTranslation();
  const text = formatAnswer(field, value, useFormatters().locale);
  if (isBlank(value)) {
    return <Caption>{text}</Caption>;
  }
  if (field.type === 'photo') {
    return <PhotoGallery photos={getPhotos(value)} alt={field.label} />;
  }
  if (isSignatureAnswer(value)) {
    return (
      <Group gap="sm" fw={600}>
        {value.name}
        <SignatureImage {...value} />
      </Group>
    );
  }
  if (result && field.type !== 'text') {
    const hasPassed = result === 'passed';
    return (
      <>
        <Tag tone={hasPassed ? 'success' : 'danger'} icon={hasPassed ? Check : X}>
          {text}
        </Tag>
        <VisuallyHidden>{t(`records.results.${result}`)}</VisuallyHidden>
      </>
    );
  }
  return (
    <Text
      size="sm"
      fw={600}
      c={result === 'failed' ? 'danger.8' : undefined}
      className={classes.multiline}
    >
      {text}
    </Text>
  );
}
