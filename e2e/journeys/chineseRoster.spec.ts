import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { buildWorkbook } from '../../test/buildWorkbook';
import { getControl, openApp, pickFile, pressControl } from '../support/app';

const ROW_COUNT = 600;
const FAMILY_NAMES = '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗';
const GIVEN_NAMES = '伟芳娜敏静丽强磊军洋勇艳杰娟涛明超兰霞平刚桂英华文辉玲晨宇欣';
const CLASS_NAMES = ['一班', '二班', '三班', '四班', '五班', '六班'];
const CLASS_SIZE = ROW_COUNT / CLASS_NAMES.length;

/** A title row, then the columns number, name, mobile and class. */
function buildRoster() {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => [
    index + 1,
    FAMILY_NAMES.charAt(index % FAMILY_NAMES.length) + GIVEN_NAMES.charAt(Math.floor(index / FAMILY_NAMES.length)),
    13800138000 + index,
    CLASS_NAMES[Math.floor(index / CLASS_SIZE)] ?? '',
  ]);
  return buildWorkbook({ 名单: [['明德中学校友通讯录'], ['序号', '姓名', '手机号码', '班级'], ...rows] });
}

test.beforeEach(async ({ page }, testInfo) => {
  const rosterPath = testInfo.outputPath('校友名单.xlsx');
  await writeFile(rosterPath, buildRoster());
  await openApp(page, 'fresh&phoneContacts=5&locale=zh-CN');
  await pressControl(page, '继续');
  await pressControl(page, 'Allow');
  await pickFile(page, '导入文件', rosterPath);
  await pressControl(page, '继续');
  await pressControl(page, `导入 ${ROW_COUNT} 位联系人`);
  await pressControl(page, '一班', 'radio');
});

test('a class from a Chinese Excel roster is greeted by name', async ({ page }) => {
  await pressControl(page, '发消息');
  await pressControl(page, '添加常用模板');
  await pressControl(page, /^新年祝福/, 'radio');
  await pressControl(page, '预览');
  await pressControl(page, /^逐个发送/, 'radio');
  await pressControl(page, '开始发送');
  await expect(page.getByText(`第 1 条，共 ${CLASS_SIZE} 条`)).toBeVisible();
  await pressControl(page, '打开短信');

  await expect(getControl(page, 'SMS composer', 'dialog')).toContainText(/13800138024.*陈芳，新年快乐！/);
});

test('a class from a Chinese Excel roster is printed', async ({ page }) => {
  await pressControl(page, '打印');
  const preview = page.getByTitle('打印预览').contentFrame();
  await expect(preview.getByRole('heading', { name: '一班' })).toBeVisible();
  await expect(preview.getByRole('rowheader')).toHaveCount(CLASS_SIZE);
  await pressControl(page, '打印');

  await expect(getControl(page, 'Print dialog', 'dialog')).toBeVisible();
});
