export const useCountQueuedCardsQuery = () => ({ data: 0 })
