import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Column } from './DataTable';

/** The last column of a table, for each row's `RowActionsMenu`. */
export function buildMenuColumn<Row>(renderMenu: (row: Row) => ReactNode): Column<Row> {
  return { header: t('common.options'), isHeaderHidden: true, width: 40, renderCell: renderMenu };
}
