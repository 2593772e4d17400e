import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

const DELAY_MS = 200;

/** Replaces `fallback` with `children` after a delay, so that a loading indicator does not flash. */
export function Delayed({
    fallback,
    children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
    const [hasElapsed, setHasElapsed] = useState(false);
    useEffect(() => {
        const timeoutId = setTimeout(() => setHasElapsed(true), DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);
    return hasElapsed ? children : fallback;
}
