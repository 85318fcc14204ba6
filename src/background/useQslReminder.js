export function useQslReminder() {}
