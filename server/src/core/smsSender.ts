export interface SmsSender {
  /** Resolves once a gateway has taken the message. `to` is in E.164. */
  send(to: string, text: string): Promise<void>;
}

/** For local mode only: the code goes to the log in place of a phone. */
export const loggingSmsSender = (log: (line: string) => void): SmsSender => ({
  async send(to, text) {
    log(`SMS to the number ending ${to.slice(-4)}: ${text}`);
  },
});
