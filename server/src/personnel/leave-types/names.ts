import { list, simplify } from '@employee-records/core/typed-values';

/** A leave type whose name is in one of these lists also answers to the rest of it. */
export const LEAVE_NAMES = [
  'casual leave, casual, CL, आकस्मिक अवकाश, आकस्मिक',
  'earned leave, earned, EL, अर्जित अवकाश, उपार्जित अवकाश, अर्जित',
  'half pay leave, half pay, HPL, अर्धवेतन अवकाश, अर्द्धवेतन अवकाश, अर्धवैतनिक अवकाश',
  'medical leave, medical, चिकित्सा अवकाश, चिकित्सीय अवकाश',
  'commuted leave, commuted, परिवर्तित अवकाश, लघुकृत अवकाश',
  'maternity leave, maternity, प्रसूति अवकाश, मातृत्व अवकाश',
  'child care leave, CCL, बाल्य देखभाल अवकाश, संतान पालन अवकाश',
].map(list);

export interface NamedType {
  code: string;
  name: string;
  name_hi: string | null;
}

/** What a type answers to, simplified, the surest first. */
function namesOf({ code, name, name_hi }: NamedType): string[][] {
  const own = [name, name_hi ?? ''].map(simplify);
  const usual = LEAVE_NAMES.map((names) => names.map(simplify)).filter((names) =>
    own.some((one) => names.includes(one)),
  );
  return [[simplify(code)], own, usual.flat()].map((names) => names.filter(Boolean));
}

/** The code that each simplified name stands for. A name that two types have equal claim to stands for neither. */
export function codesByName(types: NamedType[]): Map<string, string> {
  const claims = new Map<string, { rank: number; codes: Set<string> }>();
  for (const type of types) {
    for (const [rank, names] of namesOf(type).entries()) {
      for (const name of names) {
        const claim = claims.get(name);
        if (!claim || rank < claim.rank) claims.set(name, { rank, codes: new Set([type.code]) });
        else if (rank === claim.rank) claim.codes.add(type.code);
      }
    }
  }
  return new Map(
    [...claims].flatMap(([name, { codes }]) => (codes.size === 1 ? [[name, [...codes].join()]] : [])),
  );
}
