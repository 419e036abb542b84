import { type DeriveId, ID_NAMESPACE } from '@rondel/domain';
import { parse, v5 } from 'uuid';

const NAMESPACE_BYTES = parse(ID_NAMESPACE);

export const deriveId: DeriveId = name => v5(Buffer.from(name), NAMESPACE_BYTES);
