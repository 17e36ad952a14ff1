import type { CatalogSource, Nutrients } from '@sorrel/domain';

/** A household measure as published: "1 cup", "3 cookies". */
export interface Measure {
  description: string;
  grams: number;
}

/** A generic or packaged food in the publisher's words. */
export interface TableFood {
  sourceId: string;
  name: string;
  synonyms?: string;
  category?: string;
  brand?: string;
  barcode?: string;
  isLiquid?: boolean;
  nutrientsPer100G: Nutrients;
  serving?: Measure;
  measures: Measure[];
}

export interface MenuItem {
  sourceId: string;
  chainName: string;
  menuYear: number;
  name: string;
  category: string;
  nutrientsPerServing: Nutrients;
  servingG?: number;
  isLiquid?: boolean;
}

export interface Source<Row> {
  description: Omit<CatalogSource, 'foodCount'>;
  /** The directory that `readRows` reads; absent for a source that ships with the project. */
  directory?: string;
  readRows(): Promise<Row[]>;
}

export interface CatalogSources {
  generic: Source<TableFood>[];
  restaurant: Source<MenuItem>[];
  barcode: Source<TableFood>[];
}
