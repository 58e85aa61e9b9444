import * as calls from '@/contract/calls';
import type { UsualSupply } from '@/contract/supplies/usual';

import type { Company } from './company';

const STOCK: Partial<Record<UsualSupply, number>> = {
  toiletPaper: 30,
  soap: 8,
  shampoo: 12,
  coffee: 80,
  binBags: 40,
};

export async function countSupplies({ owner, harbourLoft }: Company): Promise<void> {
  for (const { id, usual } of await owner.call(calls.listSupplies, {
    params: { propertyId: harbourLoft.id },
  })) {
    const amount = usual && STOCK[usual];
    if (amount)
      await owner.call(calls.enterStock, { params: { supplyId: id }, body: { kind: 'recount', amount } });
  }
}
