export const BOOKING_STATUSES = ['booked', 'arrived', 'no_show', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];
