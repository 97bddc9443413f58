CREATE TABLE "check_histories" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"results" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "check_histories_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspection_checks" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inspection_checks_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"inspection_id" uuid NOT NULL,
	"section_name" text NOT NULL,
	"name" text NOT NULL,
	"measurement_unit" text DEFAULT '' NOT NULL,
	"service_id" uuid,
	"status" text DEFAULT 'unchecked' NOT NULL,
	"measurement" numeric(14, 3),
	"comment" text DEFAULT '' NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "inspection_checks_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "inspection_checks_status_check" CHECK ("inspection_checks"."status" in ('unchecked', 'passed', 'warning', 'critical'))
);
--> statement-breakpoint
CREATE TABLE "inspection_templates" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"sections" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "inspection_templates_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"order_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"name" text NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inspections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "check_histories" ADD CONSTRAINT "check_histories_org_id_id_vehicles_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."vehicles"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_checks" ADD CONSTRAINT "inspection_checks_org_id_inspection_id_inspections_org_id_id_fk" FOREIGN KEY ("org_id","inspection_id") REFERENCES "public"."inspections"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_checks" ADD CONSTRAINT "inspection_checks_org_id_service_id_services_org_id_id_fk" FOREIGN KEY ("org_id","service_id") REFERENCES "public"."services"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_org_id_template_id_inspection_templates_org_id_id_fk" FOREIGN KEY ("org_id","template_id") REFERENCES "public"."inspection_templates"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "inspection_checks_org_id_inspection_id_index" ON "inspection_checks" USING btree ("org_id","inspection_id");--> statement-breakpoint
CREATE INDEX "inspections_org_id_order_id_index" ON "inspections" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "recommendations_org_id_created_at_index" ON "recommendations" USING btree ("org_id","created_at");--> statement-breakpoint
-- The rows precede the stamp triggers. The new synced tables start a full sync on every phone.
INSERT INTO inspection_templates (org_id, name, sections)
SELECT organisations.id, template.name, template.sections::jsonb
FROM organisations, (VALUES
  ('Осмотр при ТО', '[
    {"name": "Тормоза", "checks": [
      {"name":"Колодки передние","measurement_unit":"мм","service_id":null},
      {"name":"Диски передние","measurement_unit":"мм","service_id":null},
      {"name":"Колодки задние","measurement_unit":"мм","service_id":null},
      {"name":"Тормозная жидкость","measurement_unit":"% воды","service_id":null},
      {"name":"Тормозные шланги","measurement_unit":"","service_id":null}
    ]},
    {"name": "Подвеска и рулевое", "checks": [
      {"name":"Амортизаторы","measurement_unit":"","service_id":null},
      {"name":"Сайлентблоки","measurement_unit":"","service_id":null},
      {"name":"Шаровые опоры","measurement_unit":"","service_id":null},
      {"name":"Стойки стабилизатора","measurement_unit":"","service_id":null},
      {"name":"Рулевые наконечники","measurement_unit":"","service_id":null},
      {"name":"Подшипники ступиц","measurement_unit":"","service_id":null},
      {"name":"ШРУСы и пыльники","measurement_unit":"","service_id":null}
    ]},
    {"name": "Под капотом", "checks": [
      {"name":"Течи масла","measurement_unit":"","service_id":null},
      {"name":"Антифриз","measurement_unit":"","service_id":null},
      {"name":"Приводной ремень","measurement_unit":"","service_id":null},
      {"name":"Воздушный фильтр","measurement_unit":"","service_id":null},
      {"name":"Аккумулятор","measurement_unit":"В","service_id":null}
    ]},
    {"name": "Шины", "checks": [
      {"name":"Протектор спереди","measurement_unit":"мм","service_id":null},
      {"name":"Протектор сзади","measurement_unit":"мм","service_id":null},
      {"name":"Давление в шинах","measurement_unit":"бар","service_id":null}
    ]},
    {"name": "Свет и салон", "checks": [
      {"name":"Фары и фонари","measurement_unit":"","service_id":null},
      {"name":"Щётки и омыватель","measurement_unit":"","service_id":null},
      {"name":"Салонный фильтр","measurement_unit":"","service_id":null},
      {"name":"Индикаторы на панели","measurement_unit":"","service_id":null}
    ]}
  ]'),
  ('Осмотр перед покупкой', '[
    {"name": "Документы и электроника", "checks": [
      {"name":"VIN и номер двигателя","measurement_unit":"","service_id":null},
      {"name":"Пробег по блокам","measurement_unit":"км","service_id":null},
      {"name":"Ошибки в блоках","measurement_unit":"","service_id":null}
    ]},
    {"name": "Кузов", "checks": [
      {"name":"Толщина краски","measurement_unit":"мкм","service_id":null},
      {"name":"Зазоры панелей","measurement_unit":"","service_id":null},
      {"name":"Лонжероны и стойки","measurement_unit":"","service_id":null},
      {"name":"Пороги, арки и днище","measurement_unit":"","service_id":null},
      {"name":"Стёкла","measurement_unit":"","service_id":null},
      {"name":"Фары и фонари","measurement_unit":"","service_id":null}
    ]},
    {"name": "Двигатель и коробка", "checks": [
      {"name":"Запуск и холостой ход","measurement_unit":"","service_id":null},
      {"name":"Компрессия","measurement_unit":"бар","service_id":null},
      {"name":"Течи масла","measurement_unit":"","service_id":null},
      {"name":"Антифриз","measurement_unit":"","service_id":null},
      {"name":"Выхлопная система","measurement_unit":"","service_id":null},
      {"name":"Коробка и сцепление","measurement_unit":"","service_id":null},
      {"name":"Аккумулятор","measurement_unit":"В","service_id":null}
    ]},
    {"name": "Тормоза", "checks": [
      {"name":"Колодки передние","measurement_unit":"мм","service_id":null},
      {"name":"Диски передние","measurement_unit":"мм","service_id":null},
      {"name":"Колодки задние","measurement_unit":"мм","service_id":null},
      {"name":"Тормозная жидкость","measurement_unit":"% воды","service_id":null},
      {"name":"Тормозные шланги","measurement_unit":"","service_id":null}
    ]},
    {"name": "Подвеска и рулевое", "checks": [
      {"name":"Амортизаторы","measurement_unit":"","service_id":null},
      {"name":"Сайлентблоки","measurement_unit":"","service_id":null},
      {"name":"Шаровые опоры","measurement_unit":"","service_id":null},
      {"name":"Стойки стабилизатора","measurement_unit":"","service_id":null},
      {"name":"Рулевые наконечники","measurement_unit":"","service_id":null},
      {"name":"Подшипники ступиц","measurement_unit":"","service_id":null},
      {"name":"ШРУСы и пыльники","measurement_unit":"","service_id":null}
    ]},
    {"name": "Шины", "checks": [
      {"name":"Протектор спереди","measurement_unit":"мм","service_id":null},
      {"name":"Протектор сзади","measurement_unit":"мм","service_id":null},
      {"name":"Давление в шинах","measurement_unit":"бар","service_id":null}
    ]},
    {"name": "Салон", "checks": [
      {"name":"Подушки и ремни","measurement_unit":"","service_id":null},
      {"name":"Печка и кондиционер","measurement_unit":"","service_id":null},
      {"name":"Электрика салона","measurement_unit":"","service_id":null},
      {"name":"Следы затопления","measurement_unit":"","service_id":null}
    ]}
  ]')
) template (name, sections);

CALL attach_stamp_triggers();
