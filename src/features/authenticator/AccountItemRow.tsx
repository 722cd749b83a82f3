import type { ComponentProps } from 'react';

import { ItemRow } from '../../ui/ItemRow';
import { BrandTile } from '../brands/BrandTile';
import { type AccountNames, getAccountText } from './accountText';

type AccountItemRowProps = Omit<ComponentProps<typeof ItemRow>, 'tile' | 'title'> & { account: AccountNames };

/** An `ItemRow` with the tile and names of `account`. */
export function AccountItemRow({ account, ...rowProps }: AccountItemRowProps) {
  const text = getAccountText(account);
  return <ItemRow tile={<BrandTile title={text.title} />} {...text} {...rowProps} />;
}
