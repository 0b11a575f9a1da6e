/** The server that delivered the web app also recognises its photos. */
export const defaultServerAddress = (): string | undefined => location.origin;
