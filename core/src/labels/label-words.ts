/**
 * What labels call their rows, in lower case without accents or spaces: English, German, French, Spanish, Italian,
 * Portuguese, Dutch, the Nordic languages, Polish, Czech, Hungarian, Romanian, Croatian, Turkish and Chinese.
 */
export const LABEL_WORDS = {
  energy:
    'energy energie energia energi energija energetic energetique energiatartalom enerji brennwert calories ' +
    'calorias calorie kalorien kcal cal kj 能量 热量',
  fatG:
    'fat fats totalfat fattotal fett matieresgrasses matieregrasse graisses lipides grasas grasa grassi lipidos ' +
    'gorduras gordura vet vetten fedt rasva rasvaa tluszcz tuky zsir grasimi masti mascobe yag 脂肪',
  saturatedFatG:
    'saturate satfat sature saturad saturi saturati gesattigt fettsauren acidesgras acidigrassi acidosgras ' +
    'verzadigd vetzuren mattat mattade maettede mettede tyydyttyn nasycone tluszczowe nasycene telitett zsirsav ' +
    'zasicene masnekiseline doymus 饱和',
  carbsG:
    'carbohydrate carbs carb totalcarb kohlenhydrat glucide hidratos carbohidrat carboidrat koolhydraten kolhydrat ' +
    'kulhydrat karbohydrat hiilihydraat weglowodany sacharidy szenhidrat ugljikohidrati ugljenihidrati ' +
    'ogljikovihidrati karbonhidrat 碳水化合物',
  sugarG:
    'sugar zucker sucres azucar zuccheri acucar suikers socker sukker soker cukry cukor cukrok zaharuri seceri ' +
    'sladkorji seker 糖',
  fiberG:
    'fibre fiber fibra ballaststoffe vezels kostfib ravintokuitu kuitu blonnik vlaknina vlakna rost lif 膳食纤维',
  proteinG:
    'protein eiweis eiweib eiwit proteiini bialko bilkoviny bielkoviny feherje bjelancevine beljakovine 蛋白质',
  salt: 'salt salz sel sal sale zout suola suolaa sol sul so sare tuz',
  sodiumMg: 'sodium sodio natrium 钠',
  polyols: 'polyol polialco poliol sugaralcohol mehrwertige erythritol maltitol',
  /** Words that make a row a part of the nutrient it names, as in "trans fat" or "calories from fat". */
  part:
    'trans transfat unsaturat insatur ungesattigt onverzadigd omattat umaettede umettede nienasycone added anadido ' +
    'adicionado includes fromfat fatcal othercarb netcarb soluble omega 反式',
  other:
    'cholesterol colesterol calcium calcio iron potassium vitamin magnesium starch starke amidon almidon gluten ' +
    'lactose minerals servingsper servingper servesper portionsper netw poidsnet netto pesonet fullmenge makes',
  serving:
    'serving servsize serve portion portie porcion porzione porcao porcja porcji porci racion dose annos 每份',
};

export type RowKind = keyof typeof LABEL_WORDS;
