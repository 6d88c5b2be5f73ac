import type { StandardLabel } from '../../domain/labels';
import type { ColumnField } from './table';

/** Header names are listed as `toHeaderKey` returns them: in lower case, without spaces or punctuation. */
export const HEADER_NAMES: readonly [field: ColumnField, names: string, label?: StandardLabel][] = [
  ['fullName', 'name fullname displayname contact contactname contactperson person membername studentname'],
  [
    'fullName',
    'employeename customername clientname 姓名 全名 联系人 联系人姓名 名称 显示名称 学生姓名 员工姓名 客户姓名 聯絡人 氏名',
  ],
  ['firstName', 'firstname first givenname givennames forename fname 名 名字 vorname prénom'],
  ['middleName', 'middlename middle middleinitial additionalname 中间名'],
  ['lastName', 'lastname last familyname surname lname 姓 姓氏 nachname'],
  ['namePrefix', 'nameprefix prefix salutation honorific 称谓 称呼 英文称谓'],
  ['nameSuffix', 'namesuffix suffix 后缀 中文称谓'],
  ['nickname', 'nickname preferredname alias 昵称 别名 暱稱'],
  ['phoneticFirstName', 'phoneticfirstname givennameyomi givenyomi'],
  ['phoneticMiddleName', 'phoneticmiddlename additionalnameyomi'],
  ['phoneticLastName', 'phoneticlastname familynameyomi surnameyomi'],
  ['company', 'company companyname organization organisation organizationname organisationname org employer'],
  ['company', 'businessname 公司 公司名称 单位 单位名称 工作单位 组织 机构 單位 firma'],
  ['department', 'department dept division organizationdepartment 部门 所在部门 科室 部門'],
  ['jobTitle', 'jobtitle title position role organizationtitle 职位 职务 岗位 职称 職位 職稱'],
  ['notes', 'notes note comments comment remarks remark memo 备注 附注 说明 備註'],
  ['birthday', 'birthday birthdate dateofbirth dob bday born 生日 出生日期 出生年月日 出生年月 geburtstag'],
  ['birthYear', 'birthyear 出生年'],
  ['birthMonth', 'birthmonth 出生月'],
  ['birthDayOfMonth', '出生日'],
  ['groups', 'groups group labels groupmembership categories category tags 分组 群组 组别 类别 标签 群組'],
  ['groups', 'groupname 分组名称 所属分组 小组 班级 所在班级 班級'],
  ['isFavorite', 'favorite favourite starred 收藏 星标'],
  ['phones', 'phone phones telephone tel contactphone 电话 联系电话 固定电话 固话 座机 電話 telefon téléphone'],
  [
    'phones',
    'mobile mob mobilephone mobiletelephone cell cellphone cellular handy 手机 手机短号 移动电话 联系手机 手機 行動電話',
    'mobile',
  ],
  ['phones', 'mainphone primaryphone companymainphone 主要电话 单位主要电话 总机', 'main'],
  ['phones', 'fax 传真 傳真', 'otherFax'],
  ['phones', 'pager 寻呼机', 'pager'],
  [
    'emails',
    'email emails emailaddress emailid mail contactemail 邮箱 电子邮箱 邮箱地址 邮件 邮件地址 电子邮件 电子邮件地址 電子郵件',
  ],
  ['urls', 'url website webpage web homepage 网站 网址 网页 主页'],
  ['dates', 'anniversary 纪念日 周年纪念日', 'anniversary'],
  ['relations', 'spouse 配偶', 'spouse'],
  ['relations', 'children 子女', 'child'],
  ['relations', 'manager managersname 经理姓名', 'manager'],
  ['relations', 'assistant assistantsname 助理姓名', 'assistant'],
  ['messengers', 'im imaddress screenname'],
  ['messengers', 'wechat wechatid weixin 微信', 'wechat'],
  ['messengers', 'qq', 'qq'],
  ['messengers', 'whatsapp', 'whatsapp'],
  ['messengers', 'telegram', 'telegram'],
  ['messengers', 'skype', 'skype'],
  [
    'street',
    'address street streetaddress addressline mailingaddress postaladdress pobox addresspobox extendedaddress',
  ],
  ['street', '地址 住址 街道 地址街道 详细地址 通讯地址 联系地址'],
  ['city', 'city town 城市 市 市县 地址市县'],
  ['region', 'state region province county stateprovince 省 省份 省市自治区 地址省市自治区'],
  ['postalCode', 'postalcode postcode zip zipcode zippostalcode 邮编 邮政编码 地址邮政编码'],
  ['country', 'country countryregion 国家 国家地区 地址国家地区'],
];

/** Words before or after a header name that give its label, as in "Business Phone" and "E-mail (home)". */
export const HEADER_QUALIFIERS: readonly [label: StandardLabel | '', words: string][] = [
  ['home', 'home personal private 家庭 住宅 个人 私人'],
  ['work', 'work business office company 工作 办公室 办公 商务 公司 单位'],
  ['mobile', 'mobile cell'],
  ['other', 'other secondary alternate alternative 其他 其它 备用'],
  ['', 'primary 常用'],
];

/** The kinds of entry in Google's numbered headers, such as "Phone 1 - Value". */
export const FIELD_BY_GOOGLE_KIND = new Map<string, ColumnField>([
  ['phone', 'phones'],
  ['email', 'emails'],
  ['website', 'urls'],
  ['event', 'dates'],
  ['relation', 'relations'],
  ['im', 'messengers'],
  ['customfield', 'customFields'],
  ['externalid', 'customFields'],
  ['address', 'formattedAddress'],
]);
