import type { Site } from '@earthshine/domain/catalog/phenomenon';

const URAL_LONGITUDE_DEG = 60;
const PATAGONIA_MAX_LATITUDE_DEG = -39;

const CARIBBEAN =
  'AG AI AW BB BL BQ BS CU CW DM DO GD GP HT JM KN KY LC MF MQ MS PR SX TC TT VC VG VI';
const CENTRAL_AMERICA = 'BZ CR GT HN NI PA SV';
const MIDDLE_EAST = 'AE BH IL IQ IR JO KW LB OM PS QA SA SY TR YE';
const SCANDINAVIA = 'AX DK FI FO IS NO SE SJ';
const SOUTHEAST_ASIA = 'BN ID KH LA MM MY PH SG TH TL VN';

const COUNTRY_CODES_BY_REGION = {
  africa:
    'AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG ML MR MU MW MZ NA NE NG RE RW SC SD SH SL SN SO SS ST SZ TD TG TN TZ UG YT ZA ZM ZW',
  asia: `${MIDDLE_EAST} ${SOUTHEAST_ASIA} AF AM AZ BD BT CN GE HK IN JP KG KP KR KZ LK MN MO MV NP PK TJ TM TW UZ`,
  caribbean: CARIBBEAN,
  'central america': CENTRAL_AMERICA,
  europe: `${SCANDINAVIA} AD AL AT BA BE BG BY CH CY CZ DE EE ES FR GB GG GI GR HR HU IE IM IT JE LI LT LU LV MC MD ME MK MT NL PL PT RO RS SI SK SM UA VA XK`,
  'middle east': `${MIDDLE_EAST} EG`,
  'north america': `${CARIBBEAN} ${CENTRAL_AMERICA} BM CA GL MX PM US`,
  oceania:
    'AS AU CC CK CX FJ FM GU KI MH MP NC NF NR NU NZ PF PG PN PW SB TK TO TV VU WF WS',
  scandinavia: SCANDINAVIA,
  'south america': 'AR BO BR CL CO EC FK GF GY PE PY SR UY VE',
  'southeast asia': SOUTHEAST_ASIA,
};

function isInPatagonia({ countryCode, lat }: Site): boolean {
  return (
    ['AR', 'CL'].includes(countryCode) && lat <= PATAGONIA_MAX_LATITUDE_DEG
  );
}

/** Returns the sites of each region that spans several countries, by normalized name. */
export function groupByWorldRegion(sites: Site[]): Map<string, Site[]> {
  const sitesByRegion = new Map(
    Object.entries(COUNTRY_CODES_BY_REGION).map(([name, countryCodes]) => [
      name,
      sites.filter(({ countryCode, lon }) =>
        countryCode === 'RU'
          ? name === (Math.abs(lon) < URAL_LONGITUDE_DEG ? 'europe' : 'asia')
          : countryCodes.includes(countryCode),
      ),
    ]),
  );
  return sitesByRegion.set('patagonia', sites.filter(isInPatagonia));
}
