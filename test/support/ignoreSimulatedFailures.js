// The app logs each failed request, and many tests cause such failures on purpose.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (
    !/^(AxiosError|CanceledError|Error: (Simulated|Auth session ended|Media is not available))/.test(
      message,
    )
  ) {
    logWarning(message, ...details);
  }
};
