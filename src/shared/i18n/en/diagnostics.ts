export const diagnostics = {
  title: 'Something went wrong',
  message: 'Everything you saved is safe on this phone. Go back to Home to carry on.',
  recover: 'Back to Home',
} as const;
