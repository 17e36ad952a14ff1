import type { Cuisine, EstimatedItem } from '@sorrel/domain';

import { ApiError } from '../shared/ApiError';

export interface MealPhoto {
  jpeg: Buffer;
  /** The member's cuisines, as context for dishes that look alike. */
  cuisines: readonly Cuisine[];
}

export interface MealPhotoAnalyzer {
  /** Who receives the photos. The consent dialog shows it, and a change asks for consent again. */
  readonly recipient: string;
  /** True when the items do not come from the photo. The review screen then says so. */
  readonly isSample?: boolean;
  /** Returns no items for a photo without food. Rejects with an `AnalyzerError`. */
  analyzePhoto(photo: MealPhoto): Promise<EstimatedItem[]>;
}

const ERROR_CODES = {
  timeout: 'GATEWAY_TIMEOUT',
  malformed_reply: 'BAD_GATEWAY',
  unavailable: 'SERVICE_UNAVAILABLE',
} as const;

/** `message` is logged, so it never quotes the endpoint's reply, which describes the meal. */
export class AnalyzerError extends ApiError {
  constructor(reason: keyof typeof ERROR_CODES, message: string) {
    super(ERROR_CODES[reason], reason, message);
  }
}
