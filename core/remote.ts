/** Data from the server as a screen sees it. `data` is undefined until there is some to show. */
export type Remote<Data> = { data: Data | undefined; hasFailed: boolean; retry: () => void };
