import type { Food } from '@sorrel/domain';
import { useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { getApiFailure, useRecordActions } from '@/store';
import { useLazyBarcodeLookupQuery } from '@/store/catalog';

export interface Barcode {
  gtin: string;
  /** As printed on the package. */
  digits: string;
}

export type LookupProblem = 'missing' | 'offline' | 'failed';
type LookupState = { status: 'idle' } | { status: 'loading' | LookupProblem; barcode: Barcode };

interface BarcodeLookupOptions {
  /** Foods logged before, which stand in for the catalog when it cannot be reached. */
  recentFoods: readonly Food[];
  onFound: (food: Food) => void;
  onMissing: (barcode: Barcode) => void;
}

interface BarcodeLookup {
  state: LookupState;
  /** Does nothing during another lookup: the camera reports a code in every frame. */
  lookUpBarcode: (barcode: Barcode) => Promise<void>;
  resetLookup: () => void;
}

export function useBarcodeLookup({
  recentFoods,
  onFound,
  onMissing,
}: BarcodeLookupOptions): BarcodeLookup {
  const { network } = useServices();
  const actions = useRecordActions();
  const [queryCatalog] = useLazyBarcodeLookupQuery();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const isLoadingRef = useRef(false);

  async function findFood(gtin: string): Promise<Food | LookupProblem> {
    const customFoods = await actions.readRecords('customFood');
    const customFood = customFoods.findLast(({ data }) => data.barcode === gtin);
    if (customFood) return customFood.data;
    try {
      return (await queryCatalog(gtin).unwrap()) ?? 'missing';
    } catch (error) {
      const isOffline = !network.isOnline() || getApiFailure(error).kind === 'offline';
      return (
        recentFoods.find(({ barcode }) => barcode === gtin) ?? (isOffline ? 'offline' : 'failed')
      );
    }
  }

  async function lookUpBarcode(barcode: Barcode): Promise<void> {
    if (isLoadingRef.current) return;
    isLoadingRef.current = true;
    setState({ status: 'loading', barcode });
    const result = await findFood(barcode.gtin).finally(() => {
      isLoadingRef.current = false;
    });
    setState(typeof result === 'string' ? { status: result, barcode } : { status: 'idle' });
    if (typeof result !== 'string') onFound(result);
    if (result === 'missing') onMissing(barcode);
  }

  return { state, lookUpBarcode, resetLookup: () => setState({ status: 'idle' }) };
}
