function meanings(table: string): ReadonlyMap<string, string> {
  return new Map(
    table.split(/\s*[;\n]\s*/).flatMap((row) => {
      const [spellings = '', meaning] = row.split(': ');
      return meaning ? spellings.split(' ').map((spelling): [string, string] => [spelling, meaning]) : [];
    }),
  );
}

export const PREFIXES = meanings(`
  ab abs: away; ad ac af ag al ap ar as at: to; ambi: both; ante: before; anti: against; auto: self; bene: well
  bi: two; circum: around; co col com con cor: together; contra counter: against; de: down, away; dia: across
  dis dif: not, apart; en em: in, make; epi: upon; eu: good; e ef ex: out; extra: beyond; fore: before; hyper: over
  hypo: under; in im il ir: not, in; inter: between; intra intro: inside; mal: bad; micro: small; mis: wrongly
  mono: one; multi: many; non un: not; ob oc op: against; omni: all; out: beyond; over: too much; per: through
  peri: around; poly: many; post: after; pre: before; pro: forward; re: again, back; retro: backward; semi: half
  sub suc suf sup sus: under; super sur: above; sym syn: together; tele: far; trans: across; tri: three
  under: below; uni: one`);

export const SUFFIXES = meanings(`
  able ible: that can be; age: act or result; al ial ical ic ary ory ar: relating to
  ance ence ancy ency cy ity ty ness hood ship dom tude: state or quality; ant ent: doing, or one that does
  ate ize ise ify en: to make; ation ition tion ion ment ure: act or result; ed: having or made; ee: one who receives
  er or: one that does; ful ous ious ose y: full of; ian ist: person concerned with; ing: doing; ish like: like
  ism: belief or practice; ive ative: tending to; less: without; logy ology: study of; ly ally: in that way`);

export const CLASSICAL_ROOTS = meanings(`
  anim: life, mind; ann enn: year; anthrop anthropo: human; aqua: water; arch: rule; aud audi: hear; bell: war
  bio: life; brev: short; cap capt cept ceiv: take; carn: flesh; ced ceed cess: go; chron chrono: time; cid cis: cut
  clam claim: shout; clud clus: shut; cogn: know; cord: heart; corp corpor: body; crat cracy: rule; cred: believe
  cur curr curs: run; dem demo: people; derm: skin; dic dict: say; doc doct: teach; duc duct: lead; equ equi: equal
  fac fact fect fic: make, do; fer: carry; fid: trust; fin: end; flect flex: bend; flu flux: flow; form: shape
  fract frag: break; fug: flee; fus: pour; gen: birth, kind; geo: earth; grad gress: step; graph gram: write
  grat: pleasing; greg: flock; her hes: stick; hydr hydro: water; ject: throw; junct: join; jur: law, swear
  lect: choose, read; loc: place; log: word; loqu locut: speak; luc lumin: light; magn: great; man manu: hand
  mem memor: remember; meter metr: measure; miss mit: send; morph: shape; mort: death; mot mov mob: move
  mut: change; nat nasc: born; nom nym onym: name; nov: new; path: feeling; ped: foot; pel puls: drive
  pend pens: hang, weigh; phil philo: love; phob phobia: fear; phon phono: sound; photo: light; plic: fold
  pon pos: put; port: carry; psych psycho: mind; pugn: fight; rupt: break; sci: know; scop: look
  scrib script: write; sect: cut; sed sess: sit; sent sens: feel; sequ secut: follow; solv solut: loosen
  somn: sleep; son: sound; spec spect spic: look; spir: breathe; stat sist: stand; struct: build; tact tang: touch
  ten tain tin: hold; tend tens: stretch; terr: land; therm thermo: heat; tort: twist; tract: pull; trud trus: push
  vac: empty; ven vent: come; ver: true; verb: word; vert vers: turn; vid vis: see; vinc vict: conquer
  viv vit: live; voc vok: call; vol: wish; volv volut: roll; vor: eat`);
