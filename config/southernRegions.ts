/** The ISO 3166 regions where most people live south of the equator. */
export const SOUTHERN_REGIONS = [
  'AO BI BW CD CG KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW KE',
  'AR BO BR CL EC FK PE PY UY',
  'AS AU CC CK CX FJ ID IO NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS',
  'AQ BV GS HM TF',
].flatMap((codes) => codes.split(' '));
