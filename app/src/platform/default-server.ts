/** A build may name the server it ships with; otherwise a phone has none until it is paired. */
export const defaultServerAddress = () => process.env.EXPO_PUBLIC_SERVER_URL as string | undefined;
