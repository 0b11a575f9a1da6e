export const USAGE = `Usage:
  serve [--lan] [--web FOLDER]
      Serve on this machine only, at PORT (8787).
      --lan   Let phones on your network in, with a token and a QR code to pair them.
      --web   Serve the web app built in FOLDER.
  recognize PHOTO... [--json] [--hint TEXT] [--locale TAG]
      Print what is in each photo; with --json, one reply a line.
  download
      Fetch the models and stop.

Settings are environment variables: see docs/server.md.`;
