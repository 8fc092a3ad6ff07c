package homebasis.accounts

import com.auth0.jwt.JWT
import com.auth0.jwt.algorithms.Algorithm
import homebasis.support.ApiClient
import homebasis.support.ApiResponse
import homebasis.support.JWT_SECRET
import homebasis.support.OpenApi
import homebasis.support.PASSWORD
import homebasis.support.TestProperty
import homebasis.support.TestServer
import homebasis.support.buildBatch
import homebasis.support.buildFile
import homebasis.support.buildRow
import homebasis.support.computeSha256
import homebasis.support.generateEmail
import homebasis.support.getRows
import io.kotest.assertions.withClue
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeIn
import io.kotest.matchers.ints.shouldBeLessThan
import io.kotest.matchers.shouldBe
import io.kotest.matchers.string.shouldNotContain
import java.time.Instant

class AuthorizationTest : FunSpec({
    val server = autoClose(TestServer())
    val owner = server.signUp()
    val property = owner.createProperty()
    val document = property.createUploadedDocument()
    val expense = property.createExpense()
    val settings = buildRow("settings", "id" to owner.id).also(owner::saveSettings)

    // Every other route of the router must require an access token, so a new route is tested by default.
    val publicRoutes = OpenApi.operations.filterValues { it["security"]?.isEmpty == true }.keys
    val protectedRoutes = server.listRoutes() - publicRoutes

    /** Sends a request that names the owner's data, and that would succeed with the owner's token. */
    fun requestOwnerData(client: ApiClient, route: String): ApiResponse {
        val body = when (route) {
            "PUT /documents/{id}" -> buildFile()
            "PUT /properties/{id}/records" -> buildBatch(listOf(expense.createErasure()))
            "PUT /account/settings" -> mapOf("row" to settings.createEdit("disclaimerAckAt" to null).fields)
            "POST /account/email" -> mapOf("newEmail" to generateEmail(), "password" to PASSWORD)
            "POST /account/password" -> mapOf("currentPassword" to PASSWORD, "newPassword" to "a new password")
            else -> if (route.startsWith("POST")) mapOf("userId" to owner.id) else null
        }
        val id = if ("/documents" in route) document.id else property.row.id
        return client.sendRequest(route.replace("{id}", id), body)
    }

    fun readOwnerState() = listOf(
        server.dumpTables().mapValues { (_, rows) -> rows.filter { owner.id in it } },
        owner.listFiles().associateWith { computeSha256(server.filesDirectory.resolve(it).readBytes()) },
    )

    fun buildOwnerClaims() = JWT.create()
        .withSubject(owner.id)
        .withClaim("sid", JWT.decode(owner.accessToken).getClaim("sid").asString())
        .withExpiresAt(Instant.now().plusSeconds(900))

    val algorithm = Algorithm.HMAC256(JWT_SECRET)
    val otherToken = JWT.decode(server.signUp().accessToken)
    val invalidTokens = mapOf(
        "an expired token" to buildOwnerClaims().withExpiresAt(Instant.now().minusSeconds(1)).sign(algorithm),
        "an unsigned token" to buildOwnerClaims().sign(Algorithm.none()),
        "a token signed with another secret" to buildOwnerClaims().sign(Algorithm.HMAC256("x".repeat(32))),
        "an altered token" to "${owner.accessToken.substringBeforeLast('.')}.${otherToken.signature}",
        "a token with another user's session" to
            buildOwnerClaims().withClaim("sid", otherToken.getClaim("sid").asString()).sign(algorithm),
        "a refresh token" to owner.refreshToken,
        "a deleted account's token" to server.signUp().apply { deleteAccount() }.accessToken,
    )
    val unauthorizedClients =
        invalidTokens.mapValues { server.client.withToken(it.value) } + ("no token" to server.client)

    test("the claims of the invalid tokens are accepted when correctly signed") {
        server.client.withToken(buildOwnerClaims().sign(algorithm)).sendRequest("GET /account").shouldHaveStatus(200)
    }

    test("only /auth and /health have public routes") {
        publicRoutes.map { it.split('/')[1] }.toSet() shouldBe setOf("auth", "health")
    }

    for (route in protectedRoutes) {
        test("$route rejects every invalid token, and changes nothing") {
            val stateBefore = server.dumpTables() to server.listFiles()

            for ((description, client) in unauthorizedClients) {
                withClue(description) { requestOwnerData(client, route).shouldHaveError(401, "unauthorized") }
            }

            server.dumpTables() to server.listFiles() shouldBe stateBefore
        }
    }

    for (route in server.listRoutes()) {
        test("$route lets a second account neither read nor change the owner's data") {
            val secondUser = server.signUp()
            val stateBefore = readOwnerState()

            val response = requestOwnerData(secondUser.client, route)

            response.status shouldBeLessThan 500
            for (value in listOf(owner.id, owner.email, property.row.id, expense.id, "%PDF")) {
                response.text shouldNotContain value
            }
            readOwnerState() shouldBe stateBefore
        }
    }

    test("a second account that reuses the owner's ids writes and erases only its own copies") {
        val copy = TestProperty(server.signUp().client, property.row)
        val otherFile = buildFile(2_000)
        val otherDocument = document.withFields("sizeBytes" to otherFile.size, "sha256" to computeSha256(otherFile))
        val otherExpense = expense.withFields("title" to "Second account")
        val stateBefore = readOwnerState()

        copy.saveRows(copy.row, otherExpense, otherDocument).getRows("expenses") shouldBe listOf(otherExpense)
        copy.uploadFile(otherDocument, otherFile).shouldHaveStatus(204)
        copy.saveRows(copy.row.createErasure())

        readOwnerState() shouldBe stateBefore
    }

    test("a copy of the owner's document row does not give access to its file") {
        val copy = TestProperty(server.signUp().client, property.row)
        copy.saveRows(copy.row, document)

        copy.downloadFile(document).shouldHaveError(404, "file_missing")
    }

    test("other spellings of a protected path do not bypass authentication") {
        val paths = listOf("/account/", "//account", "/%61ccount", "/account;x", "/auth/../account", "/Account")

        for (path in paths + "${property.recordsPath}/" + "/documents/${document.id}/") {
            withClue(path) { server.client.openRequest("GET $path").readStatus() shouldBeIn listOf(400, 401, 404) }
        }
    }
})
