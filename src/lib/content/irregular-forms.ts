/** One entry per word: the base form, then the inflections that suffix rules do not produce. */
const ENTRIES = `
  analysis analyses, arise arose arisen, awake awoke awoken, bad worse worst,
  be am is are was were been, bear bore borne born, beat beaten, become became, begin began begun,
  bend bent, bind bound, bite bit bitten, blow blew blown, break broke broken, bring brought,
  build built, buy bought, catch caught, child children, choose chose chosen, cling clung,
  come came, creep crept, crisis crises, criterion criteria, deal dealt, die dying, dig dug,
  do did done, draw drew drawn, drink drank drunk, drive drove driven, eat ate eaten,
  fall fell fallen, feed fed, feel felt, fight fought, find found, flee fled, fling flung,
  fly flew flown, foot feet, forbid forbade forbidden, foresee foresaw foreseen,
  forget forgot forgotten, forgive forgave forgiven, freeze froze frozen, get got gotten,
  give gave given, go went gone, good better best, grow grew grown, half halves, hang hung,
  have has had, hear heard, hide hid hidden, hold held, keep kept, knife knives, know knew known,
  lay laid, lead led, leaf leaves, leave left, lend lent, lie lay lain lying, life lives,
  light lit, lose lost, make made, man men, mean meant, meet met, mislead misled,
  mistake mistook mistaken, mouse mice, overcome overcame, oversee oversaw overseen, pay paid,
  person people, phenomenon phenomena, repay repaid, ride rode ridden, ring rang rung,
  rise rose risen, run ran, say said, see saw seen, seek sought, sell sold, send sent,
  shake shook shaken, shelf shelves, shine shone, shoot shot, show shown, shrink shrank shrunk,
  sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid, speak spoke spoken,
  spend spent, spin spun, stand stood, steal stole stolen, stick stuck, strike struck,
  strive strove striven, swear swore sworn, sweep swept, swim swam swum, take took taken,
  teach taught, tear tore torn, tell told, think thought, throw threw thrown, tie tying,
  tooth teeth, undergo underwent undergone, understand understood, undertake undertook undertaken,
  uphold upheld, wake woke woken, wear wore worn, weep wept, wife wives, win won,
  withdraw withdrew withdrawn, withhold withheld, withstand withstood, woman women,
  write wrote written
`;

export const IRREGULAR_FORMS: ReadonlyMap<string, readonly string[]> = new Map(
  ENTRIES.split(",").map((entry) => {
    const [baseForm = "", ...inflections] = entry.trim().split(/\s+/);
    return [baseForm, inflections];
  }),
);
