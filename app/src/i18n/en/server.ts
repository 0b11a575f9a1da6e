export const server = {
  title: 'Recognition server',
  address: 'Address',
  token: 'Access token',
  tokenPlaceholder: 'If it has one',
  showToken: 'Show token',
  hideToken: 'Hide token',
  test: 'Test connection',
  testing: 'Testing the connection…',
  saved: 'Server saved',
  forget: 'Forget this server',
  forgotten: 'Server forgotten',
  noneTitle: 'No server yet',
  noneMessage: 'Photos are recognised by a server that you choose. The rest of the diary works without one.',
  pairTitle: 'Pair with a QR code',
  pairMessage: 'Start the server on your computer with this command, then scan the code that it shows.',
  scan: 'Scan QR code',
  problems: {
    invalidAddress: 'Enter an address like 192.168.1.20:8787 or food.example.org',
    needsHttps:
      'An address outside your own network must start with https://, so that photos travel encrypted',
    invalidToken: 'A token has only letters, digits and punctuation, with no spaces',
  },
  outcomes: {
    connected: { title: 'Connected', message: 'The server is ready for your photos.' },
    starting: {
      title: 'The server is starting',
      message: 'It is loading its models. Try again in a minute.',
    },
    busy: { title: 'The server is busy', message: 'It is getting too many requests. Try again in a minute.' },
    needsToken: {
      title: 'The token is missing or wrong',
      message: 'Scan the server’s QR code again, or type the token shown under it.',
    },
    refused: {
      title: 'The server refuses this address',
      message: 'Use the address that it shows when it starts.',
    },
    notOurs: {
      title: 'This is not a recognition server',
      message: 'Something else answers at this address. Check the address and the port.',
    },
    unreachable: {
      title: 'No answer',
      message: 'Check that the server is running and that this device is on the same network.',
    },
  },
  otherOrigin:
    'A browser reaches a second server only if this page’s server lists it in OTHER_SERVERS, and it lists this page in ALLOWED_ORIGINS.',
  pair: {
    title: 'Pair with a server',
    question: 'Send your meal photos here?',
    check: 'Go on only if this is the address of a server that you run or trust.',
    local: 'On your own network',
    internet: 'On the internet, encrypted',
    replaces: (address: string) => `This replaces ${address}.`,
    confirm: 'Pair',
    anyway: 'Save anyway',
    done: 'Paired. The server is ready for your photos.',
    invalid: 'This pairing code cannot be used',
    byHand: 'Enter the address',
  },
};
