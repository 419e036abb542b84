import type { FieldType } from '@rondel/domain';
import {
  Calendar,
  Camera,
  CircleCheck,
  Hash,
  Layers,
  List,
  type LucideIcon,
  Signature,
  Type,
} from 'lucide-react';

export const FIELD_TYPE_ICONS: Record<FieldType, LucideIcon> = {
  text: Type,
  number: Hash,
  ternary: CircleCheck,
  choice: List,
  date: Calendar,
  photo: Camera,
  nested: Layers,
  signature: Signature,
};
