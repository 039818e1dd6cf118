<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Ventilator Simulation</string>
    <string name="title_activity_main">Ventilator Simulation</string>
    <string name="package_name">app.ventilatorsimulation</string>
    <string name="custom_url_scheme">app.ventilatorsimulation</string>
</resources>
