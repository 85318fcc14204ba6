export const startMailSink = async () => ({ environment: {}, close() {} })
