interface Waiting<Item, Result> {
    item: Item;
    resolve: (result: Result) => void;
    reject: (error: unknown) => void;
}

/**
 * Serves whatever is waiting with one call of `run`, one call at a time, so items keep their order.
 * An idle server adds no delay; a busy one pays for one round trip per group.
 */
export function grouped<Item, Result>(
    maxSize: number,
    run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
    const queue: Waiting<Item, Result>[] = [];
    let isRunning = false;

    async function drain(): Promise<void> {
        while (queue.length > 0) {
            const group = queue.splice(0, maxSize);
            try {
                const results = await run(group.map(waiting => waiting.item));
                group.forEach((waiting, index) => waiting.resolve(results[index]!));
            } catch (error) {
                // Those behind fail too, or they would overtake what has to be sent again.
                for (const waiting of [...group, ...queue.splice(0)]) waiting.reject(error);
            }
        }
        isRunning = false;
    }

    return item =>
        new Promise((resolve, reject) => {
            queue.push({ item, resolve, reject });
            if (!isRunning) process.nextTick(drain);
            isRunning = true;
        });
}
