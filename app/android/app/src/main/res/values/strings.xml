<resources>
    <string name="app_name">Домкрат</string>
    <string name="widget_revenue">Выручка</string>
    <string name="widget_orders">Открытые заказы</string>
    <string name="widget_till">Касса</string>
    <string name="widget_description">Данные автосервиса на главном экране</string>
    <string name="widget_no_value">—</string>
    <string name="widget_signed_out">Войдите в приложение</string>
    <string name="shortcut_new_order">Новый заказ</string>
    <string name="shortcut_board">Доска</string>
    <string name="shortcut_schedule">Расписание</string>
    <string name="shortcut_shift">Смена</string>
</resources>
