import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@waypurse/domain/calendar/day';
import type { Merchant } from '@waypurse/domain/merchants/merchants';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { Money } from '@/components/Money';
import { ListRow } from '@/components/rows/ListRow';
import { useRow } from '@/data/ledger';

interface MerchantRowProps {
  merchant: Merchant;
  subtitle?: string;
  amountMinor: number;
  /** The period at which the merchant's screen opens. The default is all time. */
  range?: DayRange;
}

export function MerchantRow({
  merchant,
  subtitle,
  amountMinor,
  range,
}: MerchantRowProps): ReactNode {
  const navigation = useNavigation();
  const category = useRow('categories', merchant.categoryId) ?? DEFAULT_CATEGORIES.other;
  return (
    <ListRow
      title={merchant.name}
      subtitle={subtitle}
      leading={<CategoryTile category={category} />}
      trailing={<Money amountMinor={amountMinor} />}
      onPress={() => navigation.navigate('Merchant', { name: merchant.name, ...range })}
    />
  );
}
