<resources>
    <color name="background">#0B0D12</color>
    <color name="accent">#A9DCF5</color>
</resources>
