import { useDeferredValue } from "react";
import type { ReactNode } from "react";

/** Renders content that starts below the first screenful just after that screenful is painted. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

/** Renders the first `immediateCount` items at once, and defers the rest. */
export function DeferredList({
  immediateCount,
  children,
}: {
  immediateCount: number;
  children: ReactNode[];
}) {
  return (
    <>
      {children.slice(0, immediateCount)}
      <Deferred>{children.slice(immediateCount)}</Deferred>
    </>
  );
}
