import type { HomeTile, Tone } from '@rondel/domain';
import {
  BadgeCheck,
  Clock,
  Flag,
  type LucideIcon,
  PencilLine,
  Signature,
  TriangleAlert,
} from 'lucide-react';

export const TILE_STYLES: Record<HomeTile, { tone: Tone; icon: LucideIcon }> = {
  due_today: { tone: 'info', icon: Clock },
  overdue: { tone: 'danger', icon: TriangleAlert },
  my_drafts: { tone: 'warning', icon: PencilLine },
  to_countersign: { tone: 'accent', icon: Signature },
  my_actions: { tone: 'accent', icon: Flag },
  to_verify: { tone: 'success', icon: BadgeCheck },
};
