import type { packages as english } from '../en/packages';

export const packages: typeof english = {
  title: '商品',
  unnamed: '包装食品',
  unnamedWithCode: (lastDigits) => `商品 ${lastDigits}`,
  amount: '数量',
  servings: (shown, _count, amount) => `${shown} 份 · ${amount}`,
  per100: (kcal, unit) => `每 100 ${unit} ${kcal}`,
  editValues: '编辑数值',
  logged: (name) => `已记录${name}`,
  sources: {
    label: '读取自标签，能量与营养素相符。',
    openFoodFacts: '数据来自 Open Food Facts，采用 Open Database License 许可。',
  },
  check: {
    title: '核对数值',
    notice: (fields) => `请对照包装核对：${fields.join('、')}。`,
    field: '请核对',
    unread: '未能读取',
    next: '继续',
  },
  unknown: {
    title: '新商品',
    message: '拍一次营养成分表，下次就能直接识别。',
    code: (digits) => `条形码 ${digits}`,
    photographLabel: '拍摄营养成分表',
    typeValues: '手动输入数值',
    lookUp: '在 Open Food Facts 中查询',
    lookUpDetail: '会将此条形码发送到 openfoodfacts.org。',
    lookingUp: '正在查询 Open Food Facts',
    outcomes: {
      unknown: 'Open Food Facts 中没有这个条形码。',
      busy: 'Open Food Facts 正忙，请一分钟后再试。',
      unreachable: '无法连接 Open Food Facts，请检查网络。',
    },
  },
  unread: {
    labelTitle: '无法读取标签',
    label: '请让营养成分表占满画面并避免反光，或手动输入数值。',
    noOcr: '此服务器未设置标签识别功能，你可以手动输入数值。',
    barcodeTitle: '无法读取条形码',
    barcode: '请重新拍照，或输入条码下方的数字。',
    digits: '条形码数字',
    wrongDigits: '这些数字不是有效的条形码，请对照包装核对。',
    retake: '重新拍照',
  },
};
