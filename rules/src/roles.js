export const ROLES = ['member', 'coach', 'admin'];

export const isStaff = (role) => role === 'coach' || role === 'admin';
