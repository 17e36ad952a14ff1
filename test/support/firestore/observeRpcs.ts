import { v1 } from 'firebase-admin/firestore';
import type { Readable } from 'node:stream';

type FirestoreClient = InstanceType<typeof v1.FirestoreClient>;
type QueryRequest = NonNullable<Parameters<FirestoreClient['runQuery']>[0]>;
type AggregationRequest = NonNullable<Parameters<FirestoreClient['runAggregationQuery']>[0]>;
type LookupRequest = NonNullable<Parameters<FirestoreClient['batchGetDocuments']>[0]>;
type CommitRequest = Parameters<FirestoreClient['commit']>[0];

export type StructuredQuery = NonNullable<QueryRequest['structuredQuery']>;
export type DocumentWrite = NonNullable<CommitRequest['writes']>[number];

/** Each observer is named after the method of the generated client that it receives calls of. */
interface RpcObservers {
  runQuery?: (request: QueryRequest, responses: Readable) => void;
  runAggregationQuery?: (request: AggregationRequest) => void;
  batchGetDocuments?: (request: LookupRequest) => void;
  commit?: (request: CommitRequest) => void;
}

type Method = (this: unknown, ...parameters: unknown[]) => unknown;

/**
 * Reports the RPCs of every Firestore instance in this process, those of transactions included.
 * Returns a function that stops observing.
 */
export function observeRpcs(observers: RpcObservers): () => void {
  const prototype = v1.FirestoreClient.prototype as unknown as Record<keyof RpcObservers, Method>;
  const methodNames = Object.keys(observers) as (keyof RpcObservers)[];
  const restoreFunctions = methodNames.map((methodName) => {
    const sendRpc = prototype[methodName];
    const observer = observers[methodName] as (request: unknown, result: unknown) => void;
    prototype[methodName] = function (request, ...options) {
      const result = sendRpc.call(this, request, ...options);
      observer(request, result);
      return result;
    };
    return () => (prototype[methodName] = sendRpc);
  });
  return () => restoreFunctions.forEach((restoreMethod) => restoreMethod());
}
