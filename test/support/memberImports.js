import { fileForm } from './files.js';

// Invented people, in the layouts of other programs. Their "today" is 1 March 2027.

export const TEAMUP = `\ufeffCustomer Name,Customer Email,Membership Name,Status,Start Date,Expiration Date,Cancelled Date
Zoë Brandt,zoe@example.com,UNLIMITED  monthly,active,2025-06-15,,
Zoë Brandt,zoe@example.com,Foundations,expired,2025-05-15,2025-06-14,
Ravi Nair,nair@example.com,10 class pass,active,2027-02-01,2027-05-01,
Mira Nair,nair@example.com,Unlimited Monthly,cancelled,2026-09-01,2027-08-31,2027-01-20
`;

export const WODIFY = `Client ID,Client Name,Email,Membership,Membership Type,Start Date,Expiration Date
41,Zoë Brandt,zoe@example.com,Unlimited Monthly,Class Plan,"Feb 15, 2027","Mar 14, 2027"
`;

export const MINDBODY = [
  [1, 2, 3, 4, 5],
  ['Last name', 'First name', 'ID', 'Mobile phone', 'Email'],
  ['Brandt', 'Zoë', 100041, '(555) 010-0141', 'zoe@example.com'],
  ['Lee', 'Sam', 100042, null, null],
  ['Lee', 'Sam', 100043, null, null],
  ['Total clients:', 3],
];

export const SPREADSHEET = `Name,E-mail,Phone,Plan,Start,End,Classes left,Member since
Zoë Brandt,zoe@example.com,+49 151 0100141,Unlimited Monthly,2027-02-15,2027-03-14,,2021-04-19
Ravi Nair,nair@example.com,,10-Class Pass,2027-02-01,2027-05-01,7,
Sam Lee,,,,,,,
`;

export const importMembers = ({ box, admin }, content, fields) =>
  admin.post(`/boxes/${box.id}/member-imports`, fileForm(content, fields));

export const countsOf = ({ added, alreadyThere, memberships, skipped }) => [
  added,
  alreadyThere,
  memberships,
  skipped.length,
];
