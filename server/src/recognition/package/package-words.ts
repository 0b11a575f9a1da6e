/**
 * What common packaged foods are called in European languages that the catalogue's names do not cover: Italian,
 * Portuguese, Dutch, Swedish, Danish, Norwegian, Finnish and Polish. Model-translated.
 */
export const PACKAGE_WORDS: Record<string, string> = {
  milk: 'leite, melk, mjölk, mælk, maito, mleko, latte fresco',
  'whole-milk': 'latte intero, leite gordo, volle melk, standardmjölk, sødmælk, helmelk, täysmaito',
  'semi-skimmed-milk':
    'parzialmente scremato, leite meio gordo, halfvolle melk, mellanmjölk, letmælk, lettmelk, kevytmaito',
  'skim-milk': 'latte scremato, leite magro, magere melk, lättmjölk, skummetmælk, rasvaton maito',
  buttermilk: 'latticello, karnemelk, kärnmjölk, kærnemælk, piimä, maślanka',
  'sour-milk': 'filmjölk, tykmælk, kulturmelk, zsiadłe mleko',
  'soy-milk': 'soya, soja, soia, sojadrink, sojadryck, soijajuoma, napój sojowy',
  'oat-milk': 'bevanda avena, bebida aveia, haverdrink, havredryck, havredrik, kaurajuoma, napój owsiany',
  'almond-milk': 'bevanda mandorla, amandeldrink, mandeldryck, mantelijuoma, napój migdałowy',
  yogurt: 'yoghurt, iogurte, jogurt, jogurtti',
  cream: 'panna, natas, slagroom, grädde, fløde, fløte, kerma, śmietanka',
  'sour-cream': 'panna acida, zure room, gräddfil, crème fraîche, rømme, kermaviili, smetana, śmietana',
  butter: 'burro, manteiga, roomboter, smör, masło',
  cheese: 'formaggio, queijo, kaas, ost, juusto',
  quark: 'kwark, kvarg, rahka, twaróg',
  juice: 'succo, sumo, suco, sap, mehu, sok',
  'orange-juice':
    'succo arancia, sumo laranja, sinaasappelsap, apelsinjuice, appelsinjuice, appelsiinimehu, sok pomarańczowy',
  'apple-juice': 'succo mela, sumo maçã, appelsap, äppeljuice, æblejuice, eplejuice, omenamehu, sok jabłkowy',
  'diet-cola': 'cola zero sugar, cola zero zuccheri, cola sockerfri',
  water: 'acqua, água, vatten, vesi, woda',
  beer: 'birra, cerveja, olut, piwo',
  coffee: 'caffè, koffie, kaffe, kahvi, kawa',
  bread: 'pane, pão, brood, bröd, leipä, chleb',
  crackers: 'knäckebröd, knækbrød, knekkebrød, näkkileipä, krakersy',
  oats: 'fiocchi avena, flocos aveia, havermout, havregryn, kaurahiutale, płatki owsiane',
  chocolate: 'cioccolato, chocolade, choklad, chokolade, sjokolade, suklaa, czekolada',
  'dark-chocolate': 'fondente, chocolate negro, pure chocolade, mörk choklad, tumma suklaa, gorzka czekolada',
  'milk-chocolate':
    'cioccolato latte, chocolate leite, melkchocolade, mjölkchoklad, maitosuklaa, mleczna czekolada',
  'potato-chips': 'patatine, batatas fritas, aardappelchips, potatischips, potetgull, perunalastu, chipsy',
  jam: 'confettura, marmellata, compota, sylt, syltetøj, hillo, dżem',
  honey: 'miele, honing, honung, honning, hunaja, miód',
  'peanut-butter':
    'burro arachidi, manteiga amendoim, pindakaas, jordnötssmör, maapähkinävoi, masło orzechowe',
  'olive-oil': 'olio oliva, azeite, olijfolie, olivolja, oliiviöljy, oliwa',
  'ice-cream': 'gelato, gelado, sorvete, roomijs, gräddglass, iskrem, jäätelö, lody',
  ham: 'prosciutto cotto, fiambre, skinka, skinke, kinkku, szynka',
  sausage: 'salsiccia, salsicha, worst, korv, pølse, makkara, kiełbasa',
  tuna: 'tonno, atum, tonijn, tonfisk, tunfisk, tonnikala, tuńczyk',
};
