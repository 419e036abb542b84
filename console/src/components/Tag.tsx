import { Badge } from '@mantine/core';
import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './Tag.module.css';

export interface TagProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Tag({ tone = 'neutral', icon: Icon, children }: TagProps): ReactNode {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      radius="sm"
      classNames={{ root: classes.tag, label: classes.label }}
      fz={12}
      fw={600}
      tt="none"
      lts={0}
      leftSection={Icon && <Icon size={13} />}
    >
      {children}
    </Badge>
  );
}
