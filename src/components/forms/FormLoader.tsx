import type { ReactNode } from 'react';

import { QueryContent } from '../QueryContent';
import { ScrollScreen } from '../Screen';

interface FormLoaderProps<Data> {
  title: string;
  query: { data?: Data; error?: unknown; refetch: () => unknown };
  /** Returns a `FormScreen`. */
  children: (data: Data) => ReactNode;
}

/** Shows a form's header above the loading or error state until its initial values have loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollScreen title={title} navigationButton="close">
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScrollScreen>
  );
}
