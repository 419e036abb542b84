import { type DeriveId, ID_NAMESPACE } from '@rondel/domain';
import { v5 } from 'uuid';

export const deriveId: DeriveId = name => v5(name, ID_NAMESPACE);
