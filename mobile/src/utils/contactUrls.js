// In "+44 (0)20…" the bracketed zero is not dialled.
export const callUrl = (phone) => `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;

// An address may hold a "?" or "&", which must not start a header.
export const mailUrl = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
