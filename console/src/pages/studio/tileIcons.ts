import type { HomeTile } from '@rondel/domain';
import {
  BadgeCheck,
  Clock,
  Flag,
  type LucideIcon,
  PencilLine,
  Signature,
  TriangleAlert,
} from 'lucide-react';

export const TILE_ICONS: Record<HomeTile, LucideIcon> = {
  due_today: Clock,
  overdue: TriangleAlert,
  my_drafts: PencilLine,
  to_countersign: Signature,
  my_actions: Flag,
  to_verify: BadgeCheck,
};
