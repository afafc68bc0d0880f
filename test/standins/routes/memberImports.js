import { byId } from '@kettlehour/rules/booking/decide';
import { membershipsByPerson } from '@kettlehour/rules/boxPeople';
import { memberImportInput } from '@kettlehour/rules/inputs/memberImports';
import { importDecider, membershipsToAdd, newPlansOf } from '@kettlehour/rules/memberImport/decide';
import { readMembers } from '@kettlehour/rules/memberImport/file';
import { matchPeople } from '@kettlehour/rules/memberImport/matching';
import { importReport } from '@kettlehour/rules/memberImport/report';
import { requireAgreed } from '@kettlehour/rules/previews';
import { searchable } from '@kettlehour/rules/search';
import { csvSources } from '../../../backend/files/csvSources.js';
import { admin } from '../access.js';
import { REQUEST, todayOf } from './memberships.js';
import { addWithoutAccount } from './people.js';

const knownPerson = (world, { userId, ...known }) => {
  const { id, name, email } = byId(world.users, userId);
  return { ...known, id, nameKey: searchable(name), email, hasAccount: Boolean(email) };
};

const storeImport = (call, decided) => {
  const { world, now } = call;
  const boxId = call.box.id;
  for (const plan of newPlansOf(decided)) world.plans.push({ ...plan, boxId, archived: false });
  for (const { id, details, importKey } of decided.filter(({ isNew }) => isNew)) {
    addWithoutAccount(call, { ...details, id, importKeys: [importKey] });
  }
  for (const { sold, ...membership } of decided.flatMap((person) => membershipsToAdd(person, world.newId))) {
    world.memberships.push({ ...REQUEST, ...sold, ...membership, boxId, createdAt: now });
  }
};

const importMembers = (call) => {
  const { world, box, body, file } = call;
  const ofBox = (table) => world[table].filter(({ boxId }) => boxId === box.id);
  const members = readMembers(csvSources(file.upload), body);
  const known = ofBox('members').map((member) => knownPerson(world, member));
  const held = membershipsByPerson(ofBox('memberships').filter(({ status }) => status !== 'pending'));
  const people = matchPeople(members.people, known);
  const decide = importDecider(people, { plans: ofBox('plans'), today: todayOf(call), newId: world.newId }, body);
  const decided = people.map((person) => decide(person, held.get(person.match?.id)));
  const report = importReport(members, decided);
  const answer = { ...report, token: `${report.added} ${report.memberships} ${report.skipped.length}` };
  if (body.preview) return answer;
  requireAgreed(answer, body.impactToken);
  storeImport(call, decided);
  return answer;
};

export default {
  'POST /boxes/:id/member-imports': { access: admin(), body: memberImportInput, handle: importMembers },
};
