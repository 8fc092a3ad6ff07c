package homebasis.records

import homebasis.support.buildRow
import homebasis.support.cursor
import homebasis.support.getText
import homebasis.support.getTexts
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe

class OverviewTest : FunSpec({
    test("the overview lists every property with its latest cursor, deleted ones included") {
        val user = sharedServer.signUp()
        val live = user.createProperty().apply { createExpense() }
        val deleted = user.createProperty().apply { saveRows(row.createEdit("deleted" to true)) }
        val erased = user.createProperty().apply { saveRows(row.createErasure()) }

        val cursors = user.getAccount().body["properties"].associate { it.getText("id") to it.getText("cursor") }

        cursors shouldBe listOf(live, deleted, erased).associate { it.row.id to it.pullRows().cursor }
    }

    test("a later version of the settings replaces an earlier one") {
        val user = sharedServer.signUp()
        val earlier = buildRow("settings", "id" to user.id).also(user::saveSettings)

        user.saveSettings(earlier.createEdit("defaultFilingStatus" to "married_joint"))

        user.getAccount().body["settings"].getText("defaultFilingStatus") shouldBe "married_joint"
    }

    test("an earlier version of the settings is accepted, and not stored") {
        val user = sharedServer.signUp()
        val earlier = buildRow("settings", "id" to user.id)
        user.saveSettings(earlier.createEdit("defaultFilingStatus" to "married_joint"))

        val body = user.saveSettings(earlier).body

        body.getTexts("accepted") shouldBe listOf(earlier.changeId)
        body["settings"].getText("defaultFilingStatus") shouldBe "married_joint"
    }

    test("the settings' id must be the user's") {
        sharedServer.signUp().saveSettings(buildRow("settings")).shouldHaveError(400, "invalid", "id")
    }
})
